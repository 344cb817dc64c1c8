<!-- Replaces react-native-share's list, which does not cover the data directory. -->
<paths>
    <files-path name="library" path="library/" />
</paths>
