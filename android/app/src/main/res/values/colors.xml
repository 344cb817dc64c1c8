<resources>
    <color name="stage">#000000</color>
    <color name="tangerine">#FE954A</color>
</resources>
