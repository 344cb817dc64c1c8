<!-- Source: assets/images/icon.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37.5,39V52a16.5,16.5 0 0 0 33,0V39M54,68.5V77M45.5,77H62.5"
        android:strokeLineCap="round"
        android:strokeWidth="6">
        <aapt:attr name="android:strokeColor">
            <gradient
                android:endX="54"
                android:endY="90"
                android:startX="54"
                android:startY="18"
                android:type="linear">
                <item android:color="#FF6F02" android:offset="0" />
                <item android:color="#FF7E85" android:offset="0.9" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:pathData="M46.5,40V49M54,30.5V57M61.5,36.5V52"
        android:strokeColor="#FFD5A9"
        android:strokeLineCap="round"
        android:strokeWidth="4.5" />
</vector>
